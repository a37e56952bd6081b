import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { createServiceContext } from '../../../shared/context/createServiceContext';
import { useAppNavigation } from '../../../shared/navigation';
import { useToast } from '../../../shared/ui';
import type { ContactService } from '../application/ContactService';
import {
  addQuestionId,
  contactFormSchema,
  type ContactForm,
} from '../domain/contactForm';

const [ContactProvider, useContact] =
  createServiceContext<ContactService>('Contact');

export { ContactProvider };

export function useContactForm(questionId: string | undefined) {
  const contact = useContact();
  const navigation = useAppNavigation();
  const toast = useToast();
  const draft = contact.getDraft();
  const { control, formState, handleSubmit, subscribe } = useForm({
    resolver: yupResolver(contactFormSchema),
    mode: 'onTouched',
    defaultValues: questionId ? addQuestionId(draft, questionId) : draft,
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          contact.saveDraft(values).catch(toast.showWriteError);
        },
      }),
    [contact, subscribe, toast],
  );

  async function sendForm(form: ContactForm) {
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    try {
      await contact.sendForm(form);
    } catch {
      toast.showError(
        '送信できませんでした。入力した内容は残っています。通信状況を確認して、もう一度お試しください。',
      );
      return;
    }
    toast.showToast({ message: '送信しました。ありがとうございます。' });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return {
    initialValues: formState.defaultValues,
    category: useController({ control, name: 'category' }),
    body: useController({ control, name: 'body' }),
    replyAddress: useController({ control, name: 'replyAddress' }),
    isSending: formState.isSubmitting,
    submitForm: handleSubmit(sendForm),
  };
}
