interface Sms {
  /** E.164 phone number. */
  to: string;
  text: string;
}

export interface SmsSender {
  sendSms(sms: Sms): Promise<void>;
}

export interface SmsServices {
  /** Undefined when the operator has configured no SMS provider. */
  smsSender?: SmsSender;
}
