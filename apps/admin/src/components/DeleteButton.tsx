import type { ReactElement } from 'react';
import { DeleteWithConfirmButton } from 'react-admin';

interface DeleteButtonProps {
  noun: string;
  warning: string;
  verb?: string;
}

export function DeleteButton({ noun, warning, verb = 'Delete' }: DeleteButtonProps): ReactElement {
  return (
    <DeleteWithConfirmButton
      label={verb}
      confirmTitle={`${verb} this ${noun}?`}
      confirmContent={warning}
      confirmColor="warning"
      successMessage={`The ${noun} is removed`}
      mutationMode="pessimistic"
    />
  );
}
