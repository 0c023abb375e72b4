export interface SmsMessage {
  /** E.164. */
  phone: string;
  text: string;
}

export interface SmsSender {
  /** Rejects when the gateway does not accept `message`. */
  sendSms(message: SmsMessage): Promise<void>;
}
