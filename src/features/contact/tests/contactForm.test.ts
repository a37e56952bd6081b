import {
  addQuestionId,
  contactFormSchema,
  EMPTY_FORM,
  type ContactForm,
} from '../domain/contactForm';

function validateForm(overrides: Partial<ContactForm>): ContactForm {
  return contactFormSchema.validateSync({
    ...EMPTY_FORM,
    body: '本文',
    ...overrides,
  });
}

describe('the message body', () => {
  it.each(['', ' \n', '\u3000', '\0'])(
    'is required, so %j is invalid',
    body => {
      expect(() => validateForm({ body })).toThrow('入力してください');
    },
  );

  it.each([1, 2000])('may have %i code points after trimming', length => {
    const body = '👷'.repeat(length);

    expect(validateForm({ body: `\u3000${body}\n` }).body).toBe(body);
  });

  it('says by how many code points it is too long', () => {
    expect(() => validateForm({ body: '👷'.repeat(2001) })).toThrow(
      '2000文字までです。1文字減らしてください。',
    );
  });

  it('loses NUL, and keeps units, full-width text and line breaks', () => {
    expect(validateForm({ body: '５m³\0\r\n①' }).body).toBe('５m³\r\n①');
  });
});

describe('the reply address', () => {
  it.each([
    ['\u3000', ''],
    [' taro@example.com\n', 'taro@example.com'],
    ['ｔａｒｏ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'taro@example.com'],
    ['ｔａｒｏー１＠ｅｘａｍｐｌｅ。ｃｏｍ', 'taro-1@example.com'],
    ['a..b.@example.ne.jp', 'a..b.@example.ne.jp'],
  ])('%j is accepted as %j', (replyAddress, expected) => {
    expect(validateForm({ replyAddress }).replyAddress).toBe(expected);
  });

  it.each([
    'taro',
    'taro@example',
    'a@b@example.com',
    'たろう@example.com',
    'taro@example.com\nBcc: jiro@example.com',
  ])('%j is rejected', replyAddress => {
    expect(() => validateForm({ replyAddress })).toThrow('の形で入力');
  });

  it('is rejected at 255 characters', () => {
    const replyAddress = '@example.com'.padStart(255, 'a');

    expect(() => validateForm({ replyAddress })).toThrow('長すぎます');
  });
});

describe('addQuestionId', () => {
  it('appends the id to a draft, and selects the question category', () => {
    const draft: ContactForm = {
      ...EMPTY_FORM,
      category: 'bug',
      body: '下書き',
    };

    expect(addQuestionId(draft, 'R8-2-001')).toMatchObject({
      category: 'question',
      body: '下書き\n\n問題ID：R8-2-001\n',
    });
  });

  it('does not repeat an id that the draft has', () => {
    const draft = addQuestionId(EMPTY_FORM, 'R8-2-001');

    expect(addQuestionId(draft, 'R8-2-001')).toEqual(draft);
  });
});
