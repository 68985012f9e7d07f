import { SIGN_IN_CODE_LENGTH } from '@kerbline/contract';
import { getServiceUrl, type BackendAddresses } from './addresses';

export interface InboxMessage {
  id: number;
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAtMs: number;
}

/** Returns the caught mail, newest first; only that of `recipient` when given. */
export async function fetchInbox(
  addresses: BackendAddresses,
  recipient?: string,
): Promise<InboxMessage[]> {
  const query = recipient ? `?to=${encodeURIComponent(recipient)}` : '';
  const response = await fetch(
    `${getServiceUrl(addresses, 'inbox')}/messages${query}`,
  );
  return response.json();
}

export function extractSignInCode(message: InboxMessage): string | null {
  return message.text.match(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`)?.[0] ?? null;
}

/** Returns the newest code. The mail has arrived once `requestCode` has resolved. */
export async function fetchSignInCode(
  addresses: BackendAddresses,
  email: string,
): Promise<string> {
  const [message] = await fetchInbox(addresses, email);
  const code = message && extractSignInCode(message);
  if (!code) {
    throw new Error(`the inbox holds no sign-in code for ${email}`);
  }
  return code;
}
