import Send from 'lucide-react-native/icons/send';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Button,
  ChipGroup,
  KeyboardAvoidingScreen,
  Notice,
  ScrollBody,
  Section,
  StackHeader,
  TextField,
} from '../../../shared/ui';
import {
  CATEGORY_OPTIONS,
  countCharacters,
  MAX_BODY_LENGTH,
} from '../domain/contactForm';
import { useContactForm } from '../hooks/useContactForm';

export function ContactScreen({ route }: ScreenProps<'Contact'>) {
  const { initialValues, category, body, replyAddress, isSending, submitForm } =
    useContactForm(route.params?.questionId);
  return (
    <KeyboardAvoidingScreen
      header={<StackHeader title="お問い合わせ" />}
      footer={
        <Button
          label="送信する"
          icon={Send}
          isBusy={isSending}
          onPress={submitForm}
        />
      }
    >
      <ScrollBody>
        <Section title="種類">
          <ChipGroup
            label="種類"
            options={CATEGORY_OPTIONS}
            value={category.field.value}
            onChange={category.field.onChange}
          />
        </Section>
        <TextField
          ref={body.field.ref}
          label="お問い合わせ内容"
          hint={`${countCharacters(body.field.value)} / ${MAX_BODY_LENGTH}文字`}
          errorMessage={body.fieldState.error?.message}
          multiline
          defaultValue={initialValues?.body}
          onChangeText={body.field.onChange}
        />
        <TextField
          ref={replyAddress.field.ref}
          label="返信先メールアドレス（任意）"
          hint="返信が必要なときだけ入力してください。"
          errorMessage={replyAddress.fieldState.error?.message}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          defaultValue={initialValues?.replyAddress}
          onChangeText={replyAddress.field.onChange}
          onBlur={replyAddress.field.onBlur}
        />
        <Notice message="アプリのバージョンと送信日時も一緒に送ります。学習データやアカウント情報は送りません。" />
      </ScrollBody>
    </KeyboardAvoidingScreen>
  );
}
