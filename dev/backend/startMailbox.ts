import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { SMTPServer } from 'smtp-server';

/** A loopback SMTP server that saves each message as an .eml file and delivers none. */
export function startMailbox(port: number, outputDirectory: string): void {
  new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    onData(stream, session, respond) {
      const filePath = path.join(outputDirectory, `${session.id}.eml`);
      writeFile(filePath, stream).then(() => {
        console.log(`Mail saved to ${filePath}`);
        respond();
      }, respond);
    },
  }).listen(port, '127.0.0.1');
}
