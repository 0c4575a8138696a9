/** What needs an admin's attention, each item linked to its page. */
import { Anchor, Box, Text, ThemeIcon } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { Overview } from '@ramal/core/admin';
import { ChevronRight, CircleCheck } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { EmptyState, Panel } from '../../components';
import classes from './AlertsPanel.module.css';
import { useAlertPresenter, type AlertPresentation } from './useAlertPresenter';

const COLLAPSED_ALERT_COUNT = 4;

function AlertRow({
  icon: Icon,
  tone,
  title,
  detail,
  path,
}: AlertPresentation) {
  return (
    <Link to={path} className={`mantine-focus-auto ${classes.row}`}>
      <ThemeIcon color={tone}>
        <Icon size={22} />
      </ThemeIcon>
      <Box flex={1}>
        <Text fw={600} lh={1.35} className={classes.title}>
          {title}
        </Text>
        <Text size="xs" c="dimmed">
          {detail}
        </Text>
      </Box>
      <ChevronRight size={18} />
    </Link>
  );
}

export function AlertsPanel({
  overview: { alerts, today },
}: {
  overview: Overview;
}) {
  const { t } = useTranslation();
  const presentAlert = useAlertPresenter(today.day);
  const [isExpanded, { toggle }] = useDisclosure();
  const visibleAlerts = isExpanded
    ? alerts
    : alerts.slice(0, COLLAPSED_ALERT_COUNT);

  return (
    <Panel
      title={t('overview.alertsTitle')}
      action={
        alerts.length > COLLAPSED_ALERT_COUNT && (
          <Anchor
            component="button"
            aria-expanded={isExpanded}
            onClick={toggle}
          >
            {isExpanded
              ? t('overview.showFewerAlerts')
              : t('overview.showAllAlerts', { total: alerts.length })}
          </Anchor>
        )
      }
    >
      {alerts.length === 0 ? (
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t('overview.noAlerts')}
        />
      ) : (
        <ul className={classes.list}>
          {visibleAlerts.map(presentAlert).map(alert => (
            <li key={alert.title}>
              <AlertRow {...alert} />
            </li>
          ))}
        </ul>
      )}
    </Panel>
  );
}
