import type { ComponentProps, ReactNode } from 'react';
import { Text } from 'react-native';
import { AppText } from '@/components/ui/app-text/app-text';
import type { Message } from '@/src/domains/rendering/render';
import { useStyles } from './message-text.styles';

type MessageTextProps = ComponentProps<typeof AppText> & { message: Message };

export function MessageText({ message, ...props }: MessageTextProps): ReactNode {
  const styles = useStyles();
  return (
    <AppText {...props}>
      {message.parts.map(({ kind, text }, index) =>
        kind === 'plain' ? (
          text
        ) : (
          <Text key={index} style={kind === 'value' ? styles.value : styles.rawTag}>
            {text}
          </Text>
        ),
      )}
    </AppText>
  );
}
