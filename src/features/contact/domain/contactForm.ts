import { object, string, type InferType } from 'yup';
import type { ApiSchemas } from '../../../shared/api/schemas';

export const MAX_BODY_LENGTH = 2000;
const MAX_ADDRESS_LENGTH = 254;

// Looser than RFC 5322: Japanese carriers issued addresses such as a..b@docomo.ne.jp.
const ADDRESS_PATTERN = /^[!-?A-~]+@[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)+$/;

type Category = ApiSchemas['ContactCategory'];

export const CATEGORY_OPTIONS: { value: Category; label: string }[] = [
  { value: 'question', label: '問題' },
  { value: 'bug', label: '不具合' },
  { value: 'billing', label: '購入' },
  { value: 'other', label: 'その他' },
];

/** Code points after trimming, as the server counts them. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export const contactFormSchema = object({
  category: string<Category>().defined(),
  body: string()
    .transform((body: string) => body.replaceAll('\0', '').trim())
    .required('お問い合わせ内容を入力してください。')
    .test('maxLength', (body, context) => {
      const excessCount = countCharacters(body) - MAX_BODY_LENGTH;
      return (
        excessCount <= 0 ||
        context.createError({
          message: `${MAX_BODY_LENGTH}文字までです。${excessCount}文字減らしてください。`,
        })
      );
    }),
  replyAddress: string()
    // A Japanese keyboard types ー for a hyphen and 。 for a dot.
    .transform((address: string) =>
      address
        .normalize('NFKC')
        .replace(/[ー−‐]/g, '-')
        .replaceAll('。', '.')
        .trim(),
    )
    .defined()
    .max(MAX_ADDRESS_LENGTH, 'メールアドレスが長すぎます。')
    .matches(ADDRESS_PATTERN, {
      excludeEmptyString: true,
      message: 'メールアドレスは name@example.com の形で入力してください。',
    }),
});

export type ContactForm = InferType<typeof contactFormSchema>;

export const EMPTY_FORM: ContactForm = {
  category: 'question',
  body: '',
  replyAddress: '',
};

export function isSameForm(left: ContactForm, right: ContactForm): boolean {
  return (
    left.category === right.category &&
    left.body === right.body &&
    left.replyAddress === right.replyAddress
  );
}

/** Turns `form` into a report on a question, and keeps the text that it already has. */
export function addQuestionId(
  form: ContactForm,
  questionId: string,
): ContactForm {
  const line = `問題ID：${questionId}`;
  const body = form.body.includes(line)
    ? form.body
    : `${form.body.trimEnd()}\n\n${line}\n`.trimStart();
  return { ...form, category: 'question', body };
}
