import { createHmac } from 'node:crypto';

// Phones, codes and addresses can be enumerated, so a hash without a key would not hide them.
function computeHmac(authSecret: string, message: string): string {
  return createHmac('sha256', authSecret).update(message).digest('hex');
}

export function hashPhone(authSecret: string, phone: string): string {
  return computeHmac(authSecret, `phone:${phone}`);
}

export function hashCode(authSecret: string, challengeId: string, code: string): string {
  return computeHmac(authSecret, `code:${challengeId}:${code}`);
}

export function hashClientAddress(authSecret: string, clientAddress: string): string {
  return computeHmac(authSecret, `address:${clientAddress}`);
}
