import type { SmsMessage, SmsSender } from '@medunitsa/server/sms/smsSender';

export interface SmsInbox extends SmsSender {
  /** Oldest first. */
  messages: SmsMessage[];
  /** The sign-in code in the latest message to `phone`. */
  getLatestCode(phone: string): string;
}

/** A stand-in for the SMS gateway that keeps messages in memory. */
export function createSmsInbox(onMessage?: (message: SmsMessage) => void): SmsInbox {
  const messages: SmsMessage[] = [];
  return {
    messages,
    async sendSms(message) {
      messages.push(message);
      onMessage?.(message);
    },
    getLatestCode(phone) {
      const code = messages.findLast((message) => message.phone === phone)?.text.match(/\d{6}/);
      if (!code) throw new Error(`No message with a code was sent to phone=${phone}`);
      return code[0];
    },
  };
}
