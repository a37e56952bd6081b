import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { FaultProxy } from '../../../../__tests__/utils/backend/FaultProxy';
import { TestBackend } from '../../../../__tests__/utils/backend/TestBackend';
import { createTestDevice } from '../../../../__tests__/utils/createTestDevice';
import { createAnonymousHttpClient } from '../../../shared/infrastructure/createAnonymousHttpClient';
import { ContactService } from '../application/ContactService';
import { contactFormSchema, type ContactForm } from '../domain/contactForm';
import { AxiosContactApi } from '../infrastructure/AxiosContactApi';

let backend: TestBackend;
let proxy: FaultProxy;

beforeAll(async () => {
  backend = await TestBackend.start();
  proxy = await FaultProxy.start(backend.apiUrl);
});

afterAll(() => Promise.all([proxy?.close(), backend?.close()]));

function openService(device = createTestDevice()): Promise<ContactService> {
  const api = new AxiosContactApi(createAnonymousHttpClient(proxy.url));
  return ContactService.open(device, api);
}

/** No route returns contact messages, so this reads the table. */
async function listStoredForms(category: string): Promise<ContactForm[]> {
  const { stdout } = await promisify(execFile)('psql', [
    '--no-psqlrc',
    '--no-align',
    '--tuples-only',
    `--command=SELECT coalesce(json_agg(form), '[]') FROM (
      SELECT category, body, coalesce(reply_address, '') AS "replyAddress" FROM contact.messages
    ) AS form`,
    backend.database.url,
  ]);
  const forms: ContactForm[] = JSON.parse(stdout);
  return forms.filter(form => form.category === category);
}

describe('the real server', () => {
  it('stores a message once when its response is lost and it is sent again after a relaunch', async () => {
    const device = createTestDevice();
    const form: ContactForm = {
      category: 'bug',
      body: '本文',
      replyAddress: '',
    };
    proxy.interceptOnce('POST', () => 'dropResponse');
    await expect((await openService(device)).sendForm(form)).rejects.toThrow();
    expect(await listStoredForms('bug')).toEqual([form]);

    device.clock.advanceTime(60_000);
    await (await openService(device)).sendForm(form);

    expect(await listStoredForms('bug')).toEqual([form]);
  });

  it('stores the longest form that the app accepts, intact', async () => {
    const form = contactFormSchema.validateSync({
      category: 'other',
      body: `土\r\n${'👷'.repeat(1997)}`,
      replyAddress: 'a..b@example.com'.padStart(254, 'a'),
    });

    await (await openService()).sendForm(form);

    expect(await listStoredForms('other')).toEqual([form]);
  });
});
