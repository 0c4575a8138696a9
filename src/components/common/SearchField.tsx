/** A search input with a clear button. Its label is also its placeholder. */

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function SearchField(props: TextFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      variant="search"
      role="searchbox"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} color="muted" />}
      trailing={
        props.value !== '' && (
          <IconButton
            variant="plain"
            icon={X}
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
