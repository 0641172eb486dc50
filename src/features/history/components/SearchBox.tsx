import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { IconButton } from '@/shared/ui/Button';
import { Icon } from '@/shared/ui/Icon';
import { HStack } from '@/shared/ui/layout';
import { font } from '@/theme/fonts';
import { radius, size, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { prepareSearch } from '../hooks/queries';

const LONGEST_SEARCH = 100;

export function SearchBox({
  value,
  onChange,
}: {
  value: string;
  onChange(text: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <HStack
      gap="xs"
      style={[styles.box, { backgroundColor: palette.input, borderColor: palette.inputBorder }]}
    >
      <Icon icon={Search} color="secondary" size={20} />
      <TextInput
        aria-label={t('history.search')}
        placeholder={t('history.searchHint')}
        placeholderTextColor={palette.secondary}
        value={value}
        onFocus={prepareSearch}
        onChangeText={onChange}
        maxLength={LONGEST_SEARCH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: palette.ink }]}
      />
      {value !== '' && <IconButton icon={X} label={t('history.clear')} onPress={() => onChange('')} />}
    </HStack>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, paddingLeft: space.sm + space.xs, borderWidth: 1, borderRadius: radius.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingHorizontal: space.xs,
    fontFamily: font.regular,
    fontSize: 16,
  },
});
