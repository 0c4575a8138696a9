/** The actions that apply to a business in its current state, and the dialog of the chosen one. */
import { Button, Menu } from '@mantine/core';
import type { BusinessDetail } from '@ramal/core/admin';
import {
  ArrowRightLeft,
  ChevronDown,
  CirclePause,
  CirclePlay,
  CreditCard,
  Gauge,
  HandCoins,
  Mail,
  Network,
  Pencil,
  Store,
  Trash2,
  UserRoundPlus,
} from 'lucide-react';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordDepositDialog } from '../deposits/RecordDepositDialog';
import {
  ConfirmActionDialog,
  isDestructiveAction,
} from './ConfirmActionDialog';
import { AllowanceDialog, CreditLimitDialog } from './CreditDialogs';
import { EditBusinessDialog } from './EditBusinessDialog';
import { InviteOwnerDialog } from './InviteOwnerDialog';
import { MoveBusinessDialog } from './MoveBusinessDialog';
import { NewBusinessDialog } from './NewBusinessDialog';
import type { BusinessDialogProps } from './types';
import { WriteOffDialog } from './WriteOffDialog';

function isActivated({ status }: BusinessDetail): boolean {
  return status === 'active' || status === 'suspended';
}

function listMenuActions(business: BusinessDetail) {
  const { status, is_distributor } = business;
  const isLive = status !== 'removed';
  const actions = [
    { name: 'edit', icon: Pencil, applies: isLive },
    {
      name: 'resendInvitation',
      icon: Mail,
      applies: business.owner_status === 'invited',
    },
    {
      name: 'addShop',
      icon: Store,
      applies: is_distributor && isActivated(business),
    },
    { name: 'setAllowance', icon: Gauge, applies: isLive && is_distributor },
    { name: 'setCreditLimit', icon: CreditCard, applies: isLive },
    { name: 'promote', icon: Network, applies: isLive && !is_distributor },
    { name: 'move', icon: ArrowRightLeft, applies: isLive },
    { name: 'inviteOwner', icon: UserRoundPlus, applies: isLive },
    { name: 'writeOff', icon: HandCoins, applies: business.balance_minor < 0 },
    { name: 'reactivate', icon: CirclePlay, applies: status === 'suspended' },
    // Also over a distributor's suspension, which the distributor could otherwise lift.
    {
      name: 'suspend',
      icon: CirclePause,
      applies: isActivated(business) && business.suspended_by !== 'admin',
    },
    { name: 'remove', icon: Trash2, applies: isLive },
  ] as const;
  return actions.filter(action => action.applies);
}

type ActionName =
  ReturnType<typeof listMenuActions>[number]['name'] | 'deposit';

function ActionDialog({
  action,
  ...props
}: BusinessDialogProps & { action: ActionName }) {
  switch (action) {
    case 'deposit':
      return (
        <RecordDepositDialog
          businessId={props.business.id}
          onClose={props.onClose}
        />
      );
    case 'addShop':
      return (
        <NewBusinessDialog
          parentId={props.business.id}
          onClose={props.onClose}
        />
      );
    case 'edit':
      return <EditBusinessDialog {...props} />;
    case 'setAllowance':
      return <AllowanceDialog {...props} />;
    case 'setCreditLimit':
      return <CreditLimitDialog {...props} />;
    case 'move':
      return <MoveBusinessDialog {...props} />;
    case 'inviteOwner':
      return <InviteOwnerDialog {...props} />;
    case 'writeOff':
      return <WriteOffDialog {...props} />;
    default:
      return <ConfirmActionDialog action={action} {...props} />;
  }
}

export function BusinessActions({ business }: { business: BusinessDetail }) {
  const { t } = useTranslation();
  const menuButtonRef = useRef<HTMLButtonElement>(null);
  const [openAction, setOpenAction] = useState<ActionName>();
  const menuActions = listMenuActions(business);

  function chooseMenuAction(name: ActionName) {
    // The dialog returns the focus to the element that had it, and the menu item will be gone.
    menuButtonRef.current?.focus();
    setOpenAction(name);
  }

  return (
    <>
      {menuActions.length > 0 && (
        <Menu>
          <Menu.Target>
            <Button
              ref={menuButtonRef}
              variant="outline"
              rightSection={<ChevronDown size={18} />}
            >
              {t('common.actions')}
            </Button>
          </Menu.Target>
          <Menu.Dropdown>
            {menuActions.map(({ name, icon: Icon }) => (
              <Menu.Item
                key={name}
                leftSection={<Icon size={16} />}
                color={isDestructiveAction(name) ? 'danger' : undefined}
                onClick={() => chooseMenuAction(name)}
              >
                {t(`businesses.${name}.title`)}
              </Menu.Item>
            ))}
          </Menu.Dropdown>
        </Menu>
      )}
      {business.is_distributor && isActivated(business) && (
        <Button onClick={() => setOpenAction('deposit')}>
          {t('deposits.record')}
        </Button>
      )}
      {openAction && (
        <ActionDialog
          action={openAction}
          business={business}
          onClose={() => setOpenAction(undefined)}
        />
      )}
    </>
  );
}
