import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { readSettings, type Environment } from '../platform/settings';

export type SendMail = (mail: { to: string; subject: string; text: string }) => Promise<unknown>;

const mailSettings = z.object({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'must look like smtps://user:password@mail.example.com',
  }),
  MAIL_FROM: z.string('must be set when SMTP_URL is').includes('@', 'must hold an email address'),
});

/** Sends through the operator's SMTP server. Null when none is set. */
export function openMail(env: Environment): SendMail | null {
  if (!env.SMTP_URL?.trim()) return null;
  const { SMTP_URL, MAIL_FROM } = readSettings(mailSettings, env);
  const transport = createTransport(SMTP_URL, { from: MAIL_FROM });
  return (mail) => transport.sendMail(mail);
}
