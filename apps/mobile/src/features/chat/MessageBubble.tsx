import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { formatTime } from '../../lib/dates';
import { colors, radii, spacing } from '../../theme';
import { Button, Column, Icon, Photo, Row, Text, type IconName } from '../../ui';
import { deliverMessage, removeOutgoingMessage, type OutgoingMessage } from './outbox';

interface BubbleProps {
  isOwn: boolean;
  text?: string;
  photo?: ReactNode;
  caption: string;
  captionIcon?: IconName;
}

function Bubble({ isOwn, text, photo, caption, captionIcon }: BubbleProps): ReactElement {
  return (
    <View style={[styles.bubble, isOwn ? styles.own : styles.other]}>
      {photo}
      <Column gap="none" style={styles.content}>
        {text ? (
          <Text selectable color={isOwn ? 'onAccent' : 'text'}>
            {text}
          </Text>
        ) : null}
        <Row gap="xs" justify="flex-end">
          <Text
            variant="caption"
            color={isOwn ? 'onAccent' : 'textSecondary'}
            style={styles.caption}
          >
            {caption}
          </Text>
          {captionIcon && <Icon name={captionIcon} size={13} color={colors.onAccent} />}
        </Row>
      </Column>
    </View>
  );
}

interface MessageBubbleProps {
  message: Schemas['Message'];
  isOwn: boolean;
}

export function MessageBubble({ message, isOwn }: MessageBubbleProps): ReactElement {
  const { text, imageUrl, sentAt } = message;
  const photoLabel = isOwn ? 'Photo you sent' : 'Photo you received';
  return (
    <Bubble
      isOwn={isOwn}
      text={text}
      photo={imageUrl && <Photo url={imageUrl} label={photoLabel} style={styles.photo} />}
      caption={formatTime(sentAt)}
      captionIcon={isOwn ? 'checkmark' : undefined}
    />
  );
}

export function OutgoingBubble({ message }: { message: OutgoingMessage }): ReactElement {
  const { requestId, text, photoUri, state, refusalText } = message;
  const isSending = state === 'sending';
  return (
    <Column gap="none" align="flex-end">
      <Bubble
        isOwn
        text={text}
        photo={
          photoUri && (
            <Image source={photoUri} accessibilityLabel="Your photo" style={styles.photo} />
          )
        }
        caption={isSending ? 'Sending…' : 'Not sent'}
        captionIcon={isSending ? undefined : 'alert-circle'}
      />
      {!isSending && (
        <Row>
          <Text role="alert" variant="caption" color="error" align="right">
            {state === 'refused' ? refusalText : 'Waiting for a connection'}
          </Text>
          <Button variant="link" label="Delete" onPress={() => removeOutgoingMessage(requestId)} />
          <Button variant="link" label="Retry" onPress={() => void deliverMessage(message)} />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '82%', padding: spacing.xs, borderRadius: radii.card },
  own: {
    alignSelf: 'flex-end',
    backgroundColor: colors.accentText,
    borderBottomRightRadius: spacing.xs,
  },
  other: {
    alignSelf: 'flex-start',
    backgroundColor: colors.raised,
    borderBottomLeftRadius: spacing.xs,
  },
  content: { paddingHorizontal: 10, paddingVertical: spacing.xs },
  caption: { fontSize: 12 },
  // A fixed size keeps the list from jumping when a photo loads.
  photo: { width: 212, height: 150, borderRadius: radii.card - spacing.xs },
});
