import { createTestDevice } from '../../../../__tests__/utils/createTestDevice';
import { ContactService, type ContactApi } from '../application/ContactService';
import type { ContactForm } from '../domain/contactForm';

const FORM: ContactForm = { category: 'bug', body: '本文', replyAddress: '' };

async function openService() {
  const device = createTestDevice();
  const api = jest.mocked<ContactApi>({ sendMessage: jest.fn() });
  const countMessageIds = () =>
    new Set(api.sendMessage.mock.calls.map(([message]) => message.id)).size;
  const service = await ContactService.open(device, api);
  return { device, api, service, countMessageIds };
}

describe('ContactService', () => {
  it('uses one id for two overlapping sends of a form', async () => {
    const { service, countMessageIds } = await openService();

    await Promise.all([service.sendForm(FORM), service.sendForm(FORM)]);

    expect(countMessageIds()).toBe(1);
  });

  it.each<Partial<ContactForm>>([
    { category: 'other' },
    { body: '直した本文' },
    { replyAddress: 'taro@example.com' },
  ])('uses a new id after a failure and the edit %j', async changes => {
    const { api, service, countMessageIds } = await openService();
    api.sendMessage.mockRejectedValueOnce(new Error('Simulated timeout'));
    await expect(service.sendForm(FORM)).rejects.toThrow('timeout');

    await service.sendForm({ ...FORM, ...changes });

    expect(countMessageIds()).toBe(2);
  });

  it('uses a new id for a repeat of a form that was delivered', async () => {
    const { service, countMessageIds } = await openService();

    await service.sendForm(FORM);
    await service.sendForm(FORM);

    expect(countMessageIds()).toBe(2);
  });

  it('stores the start of a draft that exceeds the value size limit', async () => {
    const { device, api, service } = await openService();
    // JSON encodes this character in six bytes, more than any other.
    const text = `本文${'\u0001'.repeat(1_000_000)}`;

    await service.saveDraft({ ...FORM, body: text, replyAddress: text });

    const relaunched = await ContactService.open(device, api);
    expect(relaunched.getDraft().body.slice(0, 4000)).toBe(text.slice(0, 4000));
  });
});
