import { handleFault, nameFault } from '@homepoker/core';
import type { User } from '@homepoker/protocol';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { updateAccount } from '@/data/account';
import { useApiMutation } from '@/data/queries';
import { ErrorText } from '@/ui/field';
import { FormField } from '@/ui/form-field';
import { Column } from '@/ui/layout';
import { CurrencyField } from './currency-field';

/** A new user is not asked for a handle. */
type Profile = Pick<User, 'displayName' | 'currency'> & { paymentHandle?: string };

export interface ProfileForm {
  readonly fields: ReactElement;
  readonly isSaving: boolean;
  readonly save: () => void;
}

export function useProfileForm(defaultValues: Profile, onSaved?: () => void): ProfileForm {
  const { control, handleSubmit } = useForm<Profile>({ defaultValues });
  const change = useApiMutation('PUT /api/profile', async (user) => {
    await updateAccount(user.id, { user, newKey: undefined });
    onSaved?.();
  });
  const save = (): void => void handleSubmit((body) => change.mutate({ body }))();
  return {
    save,
    isSaving: change.isPending,
    fields: (
      <Column gap="l">
        <FormField
          control={control}
          name="displayName"
          check={nameFault}
          label="Display name"
          hint="What your friends call you at the table."
          autoComplete="nickname"
          autoCapitalize="words"
          onSubmitEditing={save}
        />
        <Controller
          control={control}
          name="currency"
          render={({ field }) => <CurrencyField value={field.value} onChange={field.onChange} />}
        />
        {defaultValues.paymentHandle !== undefined && (
          <FormField
            control={control}
            name="paymentHandle"
            check={handleFault}
            label="Payment handle"
            placeholder="UPI id, Venmo name or IBAN"
            hint="Optional. Only people who owe you see it, as text to copy."
            autoComplete="off"
            autoCapitalize="none"
            onSubmitEditing={save}
          />
        )}
        <ErrorText>{change.error?.message}</ErrorText>
      </Column>
    ),
  };
}
