export interface MailContent {
  subject: string;
  text: string;
}

export interface Mail extends MailContent {
  to: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}
