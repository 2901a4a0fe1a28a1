// A pushed screen whose form starts from the loaded profile.

import type { User } from '@vaivem/shared';
import type { ComponentType, ReactElement } from 'react';
import { ScrollContent } from '../../components/common/ScrollContent';
import { useUser } from '../../hooks/profile/useUser';
import { DetailScreen } from '../common/DetailScreen';
import { ResourcePlaceholder } from '../common/ResourcePlaceholder';

export interface UserFormProps {
  user: User;
}

interface UserFormScreenProps {
  title: string;
  Form: ComponentType<UserFormProps>;
}

export function UserFormScreen({
  title,
  Form,
}: UserFormScreenProps): ReactElement {
  const user = useUser();
  return (
    <DetailScreen title={title}>
      {user.data ? (
        <Form user={user.data} />
      ) : (
        <ScrollContent>
          <ResourcePlaceholder resource={user} />
        </ScrollContent>
      )}
    </DetailScreen>
  );
}
