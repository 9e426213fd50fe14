import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';
import { ActionRow, Notice } from '../../../shared/components';
import { CoupleCard } from './CoupleCard';
import { InviteCard } from './InviteCard';

export function UnlinkedView({ summary: { self, invite }, onInvite, onJoin, onCancelInvite }) {
  const { t } = useTranslation();
  return (
    <>
      <CoupleCard
        self={self}
        title={t('partner.unlinked.title')}
        message={t('partner.unlinked.message')}
      />
      {invite ? (
        <InviteCard invite={invite} onCancel={onCancelInvite} />
      ) : (
        <ActionRow
          icon={UserRoundPlus}
          title={t('partner.invite.title')}
          subtitle={t('partner.invite.subtitle')}
          onPress={onInvite}
        />
      )}
      <ActionRow
        icon={KeyRound}
        tone="info"
        title={t('partner.join.title')}
        subtitle={t('partner.join.subtitle')}
        onPress={onJoin}
      />
      <Notice tone="neutral" icon={ShieldCheck} message={t('partner.unlinked.privacy')} />
    </>
  );
}
