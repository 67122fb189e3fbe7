import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import { limits, readInviteCode } from '@turnout/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText, isRefusal } from '../../api/errors';
import { AccountFooter } from '../../components/auth/AccountFooter';
import { Button, CodeInput } from '../../components/common';
import { InvitePreview } from '../../components/join/InvitePreview';
import { JoinPage } from '../../components/join/JoinPage';
import { useBackButton } from '../../hooks/useBackButton';
import { useClient } from '../../hooks/useClient';
import { useActiveOrgId } from '../../hooks/useOrg';
import { useServerInfo } from '../../hooks/useServerInfo';
import type { StackParams } from '../../types/navigation';

type JoinProps = NativeStackScreenProps<StackParams, 'Join'>;

/** Starts afresh with each link or scan. */
export function JoinScreen(props: JoinProps) {
  return <JoinSteps key={props.route.params?.code} {...props} />;
}

function JoinSteps({ navigation, route }: JoinProps) {
  const { t } = useTranslation();
  const { api } = useClient();
  const activeOrgId = useActiveOrgId();
  const mayCreateOrg = useServerInfo().data?.mayCreateOrg ?? true;
  const [code, setCode] = useState(readInviteCode(route.params?.code ?? ''));
  const preview = useQuery({
    queryKey: ['invitePreview', code],
    queryFn: () => api.previewInvite({ body: { code } }),
    enabled: code.length >= limits.codeLength,
    gcTime: 0,
  });
  const { data: invite, error } = preview;

  const startOver = () => {
    setCode('');
    navigation.setParams({ code: undefined });
  };
  useBackButton(invite && startOver);
  const onBack = activeOrgId ? navigation.goBack : undefined;

  if (invite) {
    return (
      <JoinPage
        title={t('join.preview.title')}
        body={t('join.preview.body')}
        onBack={onBack}
      >
        <InvitePreview
          invite={invite}
          // Joining any other organization closes this screen by itself.
          onJoined={() =>
            invite.orgId === activeOrgId &&
            navigation.popTo('Tabs', { screen: 'Comms' })
          }
        />
        <Button
          variant="text"
          label={t('join.otherCode')}
          onPress={startOver}
        />
      </JoinPage>
    );
  }

  return (
    <JoinPage
      title={t('join.title')}
      body={t('join.body')}
      footer={<AccountFooter />}
      onBack={onBack}
    >
      <CodeInput
        kind="invite"
        label={t('join.code')}
        hint={t(preview.isFetching ? 'join.checking' : 'join.codeHint')}
        error={error ? errorText(error) : undefined}
        value={code}
        onChange={setCode}
      />
      {error && !isRefusal(error) && (
        <Button
          variant="tinted"
          icon="refresh"
          label={t('common.retry')}
          onPress={preview.refetch}
        />
      )}
      <Button
        icon="qr-code-scanner"
        label={t('join.scan')}
        onPress={() => navigation.navigate('ScanInvite')}
      />
      {mayCreateOrg && (
        <Button
          variant="outlined"
          label={t('join.create')}
          onPress={() => navigation.navigate('CreateOrg')}
        />
      )}
    </JoinPage>
  );
}
