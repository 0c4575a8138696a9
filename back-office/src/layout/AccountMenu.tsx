/** The signed-in admin's menu: language, appearance, PIN and sign-out. */
import {
  Avatar,
  Box,
  Menu,
  Text,
  UnstyledButton,
  useMantineColorScheme,
} from '@mantine/core';
import { LANGUAGE_NAMES, LOCALES, type Locale } from '@ramal/core';
import { useMutation } from '@tanstack/react-query';
import { KeyRound, LogOut } from 'lucide-react';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { services } from '../api';
import { endSession } from '../api/session';
import { useAccount, useLocale } from '../hooks';
import { setLocale } from '../locales';
import { ChangePinDialog } from '../pages/auth/ChangePinDialog';
import classes from './layout.module.css';

const COLOR_SCHEMES = ['auto', 'light', 'dark'] as const;

export function AccountMenu() {
  const { t } = useTranslation();
  const account = useAccount();
  const currentLocale = useLocale();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  const buttonRef = useRef<HTMLButtonElement>(null);
  const [isChangingPin, setIsChangingPin] = useState(false);
  // The account's language is the language of its mail.
  const changeLocale = useMutation({
    mutationFn: (locale: Locale) =>
      services.account.updateAccount({ body: { locale } }),
    onMutate: setLocale,
  });
  const signOut = useMutation({
    mutationFn: () => services.auth.signOut(),
    // The browser discards the token even when the server cannot be reached.
    onSettled: () => endSession('signed_out'),
  });

  function openPinDialog() {
    // The dialog returns the focus to the element that has it now.
    buttonRef.current?.focus();
    setIsChangingPin(true);
  }

  return (
    <>
      <Menu position="top-start" width={240}>
        <Menu.Target>
          <UnstyledButton ref={buttonRef} className={classes.accountButton}>
            <Avatar
              name={account.display_name}
              color="brand"
              size={36}
              aria-hidden
            />
            <Box miw={0} className={classes.sidebarLabel}>
              <Text size="sm" fw={600} c="var(--ramal-on-hero)" truncate>
                {account.display_name}
              </Text>
              <Text size="xs" truncate>
                {t('navigation.admin')}
              </Text>
            </Box>
          </UnstyledButton>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Label>{t('navigation.language')}</Menu.Label>
          <Menu.RadioGroup value={currentLocale}>
            {LOCALES.map(locale => (
              <Menu.RadioItem
                key={locale}
                value={locale}
                lang={locale}
                onClick={() => changeLocale.mutate(locale)}
              >
                {LANGUAGE_NAMES[locale]}
              </Menu.RadioItem>
            ))}
          </Menu.RadioGroup>
          <Menu.Label>{t('navigation.appearance')}</Menu.Label>
          <Menu.RadioGroup value={colorScheme}>
            {COLOR_SCHEMES.map(scheme => (
              <Menu.RadioItem
                key={scheme}
                value={scheme}
                onClick={() => setColorScheme(scheme)}
              >
                {t(`navigation.colorSchemes.${scheme}`)}
              </Menu.RadioItem>
            ))}
          </Menu.RadioGroup>
          <Menu.Divider />
          <Menu.Item
            leftSection={<KeyRound size={16} />}
            onClick={openPinDialog}
          >
            {t('auth.changePin')}
          </Menu.Item>
          <Menu.Item
            leftSection={<LogOut size={16} />}
            onClick={() => signOut.mutate()}
          >
            {t('navigation.signOut')}
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
      {isChangingPin && (
        <ChangePinDialog onClose={() => setIsChangingPin(false)} />
      )}
    </>
  );
}
