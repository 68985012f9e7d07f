export interface MailContent {
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail(recipient: string, content: MailContent): Promise<void>;
}
