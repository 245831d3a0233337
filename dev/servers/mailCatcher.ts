import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface Mail {
  recipient: string;
  text: string;
}

/** Receives the server's mail on loopback and delivers it to `onMail` only. Port 0 takes a free one. */
export async function startMailCatcher(
  port: number,
  onMail: (mail: Mail) => void,
): Promise<SMTPServer> {
  const catcher = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, onEnd) {
      simpleParser(stream).then(({ text = '' }) => {
        for (const { address } of session.envelope.rcptTo) onMail({ recipient: address, text });
        onEnd();
      }, onEnd);
    },
  });
  await once(catcher.listen(port, '127.0.0.1'), 'listening');
  return catcher;
}

export function extractCode({ text }: Mail): string | undefined {
  return /\b\d{6}\b/.exec(text)?.[0];
}
