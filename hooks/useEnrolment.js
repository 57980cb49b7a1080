import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { submitEnrolment } from '../api/enrolment';
import { useEnrolmentDraft } from '../context/EnrolmentDraftContext';
import { homeQueryOptions } from './useHome';

/** A form over the draft's answers to the fields of `schema`. Each change is saved to the draft. */
export function useDraftForm(schema) {
  const { draftQuery, updateDraft } = useEnrolmentDraft();
  const answerEntries = Object.keys(schema.shape).map((name) => [
    name,
    draftQuery.data[name] ?? '',
  ]);
  const form = useForm({
    resolver: zodResolver(schema),
    mode: 'onTouched',
    defaultValues: Object.fromEntries(answerEntries),
  });
  const { subscribe } = form;

  const saveChange = useEffectEvent(({ type, name, values }) => {
    if (type === 'change') updateDraft({ [name]: values[name] });
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: (event) => saveChange(event) }),
    [subscribe],
  );

  // A refresh can bring answers from another phone. It never replaces text typed in this form.
  useEffect(() => {
    for (const [name, answer] of answerEntries) {
      const isStale = form.getValues(name) !== answer && !form.getFieldState(name).isDirty;
      if (isStale) form.resetField(name, { defaultValue: answer });
    }
  });

  return form;
}

/** Calls `onSubmitted` once Home has the new state, so that it never shows the old one. */
export function useSubmitEnrolment(onSubmitted) {
  const queryClient = useQueryClient();
  const { syncDraft } = useEnrolmentDraft();

  return useMutation({
    async mutationFn() {
      await syncDraft();
      return submitEnrolment();
    },
    async onSuccess() {
      await queryClient.refetchQueries({ queryKey: homeQueryOptions.queryKey });
      onSubmitted();
    },
  });
}
