/** The links to the back office's sections, above the account menu. */
import { Stack, Tooltip } from '@mantine/core';
import {
  Banknote,
  LayoutDashboard,
  LayoutGrid,
  Network,
  ReceiptText,
  Scale,
  ScrollText,
  ShieldCheck,
} from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import { AccountMenu } from './AccountMenu';
import { Brand } from './Brand';
import classes from './layout.module.css';

const SECTIONS = [
  { name: 'overview', path: '/', icon: LayoutDashboard },
  { name: 'distributors', path: '/distributors', icon: Network },
  { name: 'deposits', path: '/deposits', icon: Banknote },
  { name: 'catalog', path: '/catalog', icon: LayoutGrid },
  { name: 'sales', path: '/sales', icon: ReceiptText },
  { name: 'reconciliation', path: '/reconciliation', icon: Scale },
  { name: 'deletionRequests', path: '/deletion-requests', icon: ShieldCheck },
  { name: 'auditLog', path: '/audit-log', icon: ScrollText },
] as const;

export function Sidebar() {
  const { t } = useTranslation();
  return (
    <header className={classes.sidebar}>
      <Brand />
      <Stack component="nav" aria-label={t('navigation.sections')} gap={2}>
        {SECTIONS.map(({ name, path, icon: Icon }) => (
          <Tooltip
            key={name}
            label={t(`navigation.${name}`)}
            position="right"
            hiddenFrom="md"
            events={{ hover: true, focus: true, touch: false }}
          >
            <NavLink to={path} className={classes.sidebarItem}>
              <Icon size={20} />
              <span className={classes.sidebarLabel}>
                {t(`navigation.${name}`)}
              </span>
            </NavLink>
          </Tooltip>
        ))}
      </Stack>
      <AccountMenu />
    </header>
  );
}
