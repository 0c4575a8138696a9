/** The header menu of a business: edit, suspend or reactivate, and remove. */

import type { Business } from '@ramal/core';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks';
import { IconButton, MenuRow, RowGroup, Sheet } from '../common';
import { StatusChangeSheet, type StatusChange } from './StatusChangeSheet';

type BusinessMenuProps = { business: Business };

/** `edit` has no sheet: it opens the form once the menu has closed. */
type MenuState = 'closed' | 'open' | 'edit' | StatusChange;

const STATUS_CHANGES: StatusChange[] = ['suspend', 'reactivate', 'remove'];

export function BusinessMenu({ business }: BusinessMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [menuState, setMenuState] = useState<MenuState>('closed');
  const isAdmin = useAccount().role === 'admin';
  const canReactivate =
    business.status === 'suspended' &&
    (isAdmin || business.suspended_by !== 'admin');
  const closeMenu = () => setMenuState('closed');

  function openFormIfChosen() {
    if (menuState === 'edit') {
      closeMenu();
      navigation.navigate('EditBusiness', { businessId: business.id });
    }
  }

  return (
    <>
      {business.status !== 'removed' && (
        <IconButton
          icon={Ellipsis}
          label={t('businesses.moreActions')}
          onPress={() => setMenuState('open')}
        />
      )}
      <Sheet
        visible={menuState === 'open'}
        title={business.name}
        onClose={closeMenu}
        onHidden={openFormIfChosen}
      >
        <RowGroup>
          <MenuRow
            icon={Pencil}
            label={t('common.edit')}
            onPress={() => setMenuState('edit')}
          />
          {business.status === 'active' && (
            <MenuRow
              icon={Ban}
              label={t('businesses.suspend.action')}
              onPress={() => setMenuState('suspend')}
            />
          )}
          {canReactivate && (
            <MenuRow
              icon={CirclePlay}
              label={t('businesses.reactivate.action')}
              onPress={() => setMenuState('reactivate')}
            />
          )}
          <MenuRow
            destructive
            icon={Trash2}
            label={t('businesses.remove.action')}
            onPress={() => setMenuState('remove')}
          />
        </RowGroup>
      </Sheet>
      {STATUS_CHANGES.map(change => (
        <StatusChangeSheet
          key={change}
          business={business}
          change={change}
          visible={menuState === change}
          onClose={closeMenu}
        />
      ))}
    </>
  );
}
