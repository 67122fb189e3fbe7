import { useTranslation } from 'react-i18next';
import { maxFontScale } from '../../theme';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchBoxProps extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchBox(props: SearchBoxProps) {
  const { t } = useTranslation();
  return (
    <TextField
      labelHidden
      // The placeholder is the only visible label, and cannot wrap.
      maxFontSizeMultiplier={maxFontScale.fixed}
      role="searchbox"
      icon="search"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      right={
        props.value !== '' && (
          <IconButton
            icon="close"
            tone="neutral"
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
