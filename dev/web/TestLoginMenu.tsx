import { Alert, Anchor, Button, Group, Menu, Stack, Text } from '@mantine/core';
import { callFunction } from '@shelfroute/client/callFunction';
import { signInWithCode } from '@shelfroute/client/signIn';
import { requestCodeContract } from '@shelfroute/core/callables/auth';
import { useMutation } from '@tanstack/react-query';

import { useAuthUser } from '../../web/src/hooks/useAuthUser';
import { useDependencies } from '../../web/src/hooks/useDependencies';
import { getErrorMessage } from '../../web/src/locales/getErrorMessage';
import { fetchSignInCode } from '../inbox/client';
import { getLocalUrl } from '../ports';
import { TEST_LOGINS } from '../testLogins';
import { localPorts } from './localPorts';

const inboxUrl = getLocalUrl(localPorts.inbox);

/** Signs in through the real functions, taking the code from the local inbox. */
export function TestLoginMenu() {
  const dependencies = useDependencies();
  const signIn = useMutation({
    mutationFn: async (email: string) => {
      await callFunction(dependencies.functions, requestCodeContract, { email });
      await signInWithCode(dependencies, { email, code: await fetchSignInCode(inboxUrl, email) });
    },
  });
  if (useAuthUser() !== null) return null;

  return (
    <Stack component="aside" pos="fixed" right={24} bottom={24} gap="xs" align="flex-end">
      {signIn.error && <Alert color="error">{getErrorMessage(signIn.error)}</Alert>}
      <Group>
        <Anchor href={inboxUrl} target="_blank" size="sm">
          Local inbox
        </Anchor>
        <Menu position="top-end">
          <Menu.Target>
            <Button variant="default" loading={signIn.isPending}>
              Test logins
            </Button>
          </Menu.Target>
          <Menu.Dropdown>
            {TEST_LOGINS.map(({ email, full_name, role, region }) => (
              <Menu.Item key={email} onClick={() => signIn.mutate(email)}>
                {full_name}
                <Text size="xs" c="dimmed">
                  {role} · {region ?? 'all regions'}
                </Text>
              </Menu.Item>
            ))}
          </Menu.Dropdown>
        </Menu>
      </Group>
    </Stack>
  );
}
