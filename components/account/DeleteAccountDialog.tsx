import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { deleteAccountSchema } from '@/domain/credentials';
import { useAppStore } from '@/hooks/useAppStore';

import { PasswordField } from './CredentialFields';
import { useAccountForm } from './useAccountForm';

/** Success needs no handler: the wipe returns the app to Onboarding, which unmounts this dialog. */
export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const deleteAccount = useAppStore((state) => state.deleteAccount);
  const form = useAccountForm({
    schema: deleteAccountSchema,
    onSubmit: ({ password }) => deleteAccount(password),
  });

  return (
    <Dialog
      title="Enter your password"
      message="This shows that it is you. Deleting cannot be undone."
      cancelLabel="Cancel"
      // A deletion that has started cannot be stopped, so closing would only hide its result.
      onCancel={() => {
        if (!form.isSubmitting) onClose();
      }}
    >
      <Column gap="md">
        <PasswordField form={form} submitsOnEnter={false} />
        {form.formError && <Notice tone="error" message={form.formError} />}
        <Button
          label="Delete for good"
          variant="danger"
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
      </Column>
    </Dialog>
  );
}
