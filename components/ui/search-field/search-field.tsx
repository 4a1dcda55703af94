import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconAction } from '../icon-action/icon-action';
import { Icon } from '../icon/icon';
import { TextField } from '../text-field/text-field';
import type { TextFieldProps } from '../text-field/text-field.types';
import { useStyles } from './search-field.styles';

export function SearchField(
  props: Pick<TextFieldProps, 'label' | 'value' | 'onChangeText'>,
): ReactNode {
  const styles = useStyles();
  return (
    <TextField
      {...props}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        props.value ? (
          <IconAction
            label="Clear search"
            icon="close-circle"
            color="quiet"
            onPress={() => props.onChangeText('')}
          />
        ) : (
          <View style={styles.glass}>
            <Icon name="search" color="quiet" />
          </View>
        )
      }
    />
  );
}
