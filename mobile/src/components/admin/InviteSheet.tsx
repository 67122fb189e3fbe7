import { useMutation } from '@tanstack/react-query';
import type { Invite } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useScreenDevice } from '../../hooks/useClient';
import { useMembership } from '../../hooks/useOrg';
import { radius, space, themedStyles, white } from '../../theme';
import { formatDateTime } from '../../utils/time';
import { AppText, Button, ButtonRow, ErrorBanner, Sheet } from '../common';

/** An invite in each form that can be handed over: QR code, code and link. */
export function InviteSheet({
  invite,
  onClose,
}: {
  invite: Invite;
  onClose(): void;
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { text } = useScreenDevice();
  const org = useMembership()?.orgName ?? '';
  const { code, link } = invite;
  const copying = useMutation({
    mutationFn: (value: string) => text.copy(value),
  });
  const sharing = useMutation({
    mutationFn: async () =>
      text.share?.(t('admin.invites.shareText', { org, link, code })),
  });

  const renderCopyButton = (label: string, value: string) => {
    const copied = copying.isSuccess && copying.variables === value;
    return (
      <Button
        compact
        variant="tinted"
        tone={copied ? 'success' : 'primary'}
        icon={copied ? 'check' : 'content-copy'}
        label={copied ? t('common.copied') : label}
        onPress={() => copying.mutate(value)}
      />
    );
  };

  return (
    <Sheet
      // On iOS a sheet would cover the system's share sheet.
      visible={!(Platform.OS === 'ios' && sharing.isPending)}
      title={t(`admin.invites.sheet.${invite.role}`)}
      onClose={onClose}
    >
      <View style={styles.invite}>
        <View
          accessible
          role="img"
          aria-label={t('admin.invites.qr', { code })}
          style={styles.qr}
        >
          <QRCode value={link} size={184} />
        </View>
        <AppText
          selectable
          variant="display"
          maxFontSizeMultiplier={1.4}
          style={styles.code}
        >
          {code}
        </AppText>
        <AppText
          selectable
          variant="small"
          tone="primary"
          centred
          style={styles.link}
        >
          {link}
        </AppText>
        <AppText variant="small" tone="muted" centred>
          {t('admin.invites.validity', {
            count: invite.maxUses - invite.uses,
            date: formatDateTime(invite.expiresAt),
          })}
        </AppText>
      </View>
      <ErrorBanner error={copying.error ?? sharing.error} />
      <ButtonRow>
        {renderCopyButton(t('admin.invites.copyCode'), code)}
        {renderCopyButton(t('admin.invites.copyLink'), link)}
      </ButtonRow>
      {text.share && (
        <Button
          icon="share"
          label={t('common.share')}
          onPress={sharing.mutate}
        />
      )}
    </Sheet>
  );
}

const useStyles = themedStyles(colors => ({
  invite: { alignItems: 'center', gap: space.xs },
  // A camera needs black on white, with a clear margin, in either theme.
  qr: {
    padding: space.xl,
    borderWidth: 1,
    borderRadius: radius.lg,
    borderColor: colors.border,
    backgroundColor: white,
  },
  link: { alignSelf: 'stretch' },
  code: { paddingTop: space.sm, letterSpacing: 6 },
}));
