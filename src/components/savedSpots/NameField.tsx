import { TextInput, View } from 'react-native';

import { getNameLength, MAX_NAME_LENGTH, normalizeName } from '@/domain/savedSpots/spotName';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, fonts, MAX_FONT_SCALE } from '@/theme';

import { AppText } from '../ui/AppText';

interface NameFieldProps {
  text: string;
  errorMessage: string | null;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function NameField({ text, errorMessage, onChangeText, onSubmit }: NameFieldProps) {
  const nameLength = getNameLength(normalizeName(text));
  useAnnouncement(errorMessage);
  return (
    <View className="gap-1.5">
      <View className="flex-row justify-between">
        <AppText variant="label" color="secondary" aria-hidden>
          Name
        </AppText>
        <AppText
          variant="caption"
          color={nameLength > MAX_NAME_LENGTH ? 'error' : 'secondary'}
          aria-label={`${nameLength} of ${MAX_NAME_LENGTH} characters`}
        >
          {nameLength}/{MAX_NAME_LENGTH}
        </AppText>
      </View>
      {/* No `maxLength`: it counts UTF-16 code units and can cut an emoji in half. */}
      <TextInput
        aria-label="Name"
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
        submitBehavior="submit"
        keyboardAppearance="dark"
        cursorColor={colors.fog}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className={`min-h-12 rounded-control border bg-sheet px-3.5 py-2 outline-none ${errorMessage ? 'border-error' : 'border-secondary'}`}
        style={{
          color: colors.primary,
          fontFamily: fonts.regular,
          fontSize: 16,
          includeFontPadding: false,
        }}
      />
      {errorMessage && (
        <AppText variant="caption" color="error">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}
