import { TextInput, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { colors, fonts, MAX_FONT_SCALE } from '@/theme';

import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

const LABEL = 'Country, area or coordinates';
const SHORT_LABEL = 'Place or coordinates';
/** On a narrower screen, large text would cut `LABEL` off. */
const MIN_WIDTH_FOR_LABEL = 390;

interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
  onSubmit: () => void;
}

export function SearchField({ query, onChangeQuery, onSubmit }: SearchFieldProps) {
  const { width } = useSafeAreaFrame();
  return (
    <View className="min-h-12 flex-row items-center gap-2 rounded-full border border-panelBorder bg-card pl-3.5 pr-0.5">
      <Icon name="magnify" size={22} color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={LABEL}
        placeholder={width < MIN_WIDTH_FOR_LABEL ? SHORT_LABEL : LABEL}
        placeholderTextColor={colors.secondary}
        value={query}
        onChangeText={onChangeQuery}
        onSubmitEditing={onSubmit}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        keyboardAppearance="dark"
        cursorColor={colors.fog}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="min-h-11 min-w-0 flex-1 py-2 outline-none"
        style={{
          color: colors.primary,
          fontFamily: fonts.regular,
          fontSize: 14,
          includeFontPadding: false,
        }}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}
