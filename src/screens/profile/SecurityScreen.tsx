/** Leads to the password change, and lists the signed-in devices so that a lost one can be signed out. */

import { hasErrorCode, type Device } from '@ramal/core';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, usePagingProps } from '../../components/app';
import {
  AppText,
  Column,
  ConfirmSheet,
  MenuRow,
  Screen,
  ScreenHeader,
  ScreenList,
  SectionHeader,
  useSnackbar,
} from '../../components/common';
import { DeviceRow } from '../../components/profile';
import {
  useAccount,
  useErrorMessage,
  useIsOnline,
  useServices,
} from '../../hooks';
import type { MainScreenProps } from '../../navigation/types';
import { getDevicesQuery } from '../../services/queries/devices';

/** A session that no longer exists is signed out, as the user asked. */
function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) {
    throw error;
  }
}

export function SecurityScreen({ navigation }: MainScreenProps<'Security'>) {
  const { t } = useTranslation();
  const services = useServices();
  const { email } = useAccount();
  const isOnline = useIsOnline();
  const describeError = useErrorMessage();
  const showSnackbar = useSnackbar();
  const devices = useInfiniteQuery(getDevicesQuery(services));
  const pagingProps = usePagingProps(devices);
  const [selectedDevice, setSelectedDevice] = useState<Device | null>(null);
  const revocation = useMutation({
    mutationFn: (id: string) =>
      services.account.revokeDevice({ params: { id } }).catch(ignoreNotFound),
    onSuccess() {
      setSelectedDevice(null);
      showSnackbar(t('profile.devices.signedOut'));
    },
    onSettled: () => devices.refetch(),
  });

  function getDeviceName(device: Device | null): string {
    return device?.device_name || t('profile.devices.unnamed');
  }

  return (
    <Screen
      scrollable={false}
      header={
        <ScreenHeader
          title={t('profile.security')}
          onBack={navigation.goBack}
        />
      }
    >
      <ScreenList
        items={devices.data ?? []}
        getKey={device => device.id}
        renderItem={device => (
          <DeviceRow
            device={device}
            name={getDeviceName(device)}
            onSignOut={() => setSelectedDevice(device)}
          />
        )}
        header={
          <>
            <MenuRow
              icon={Lock}
              label={t('profile.password.title')}
              description={email}
              onPress={() => navigation.navigate('ChangePassword')}
            />
            <Column gap="xs">
              <SectionHeader title={t('profile.devices.title')} />
              <AppText variant="detail" color="muted">
                {t('profile.devices.hint')}
              </AppText>
            </Column>
          </>
        }
        empty={<QueryState query={devices}>{() => null}</QueryState>}
        onRefresh={devices.refetch}
        {...pagingProps}
      />
      <ConfirmSheet
        destructive
        visible={selectedDevice !== null}
        title={t('profile.devices.signOutTitle', {
          name: getDeviceName(selectedDevice),
        })}
        message={t('profile.devices.signOutMessage')}
        confirmLabel={t('profile.signOut')}
        loading={revocation.isPending}
        error={revocation.error ? describeError(revocation.error) : undefined}
        disabledReason={isOnline ? undefined : t('profile.connectionRequired')}
        onConfirm={() => selectedDevice && revocation.mutate(selectedDevice.id)}
        onClose={() => setSelectedDevice(null)}
        onHidden={revocation.reset}
      />
    </Screen>
  );
}
