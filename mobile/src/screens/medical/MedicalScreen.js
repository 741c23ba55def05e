import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { ClaimCard, ClaimDetails } from '../../components/medical/Claim';
import { CoverCard } from '../../components/medical/CoverCard';
import { MemberLimit } from '../../components/medical/MemberLimit';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Hint } from '../../components/ui/Hint';
import { Loaded } from '../../components/ui/Loaded';
import { QueryList } from '../../components/ui/QueryList';
import { Section } from '../../components/ui/Section';
import { Sheet } from '../../components/ui/Sheet';
import { useQuery } from '../../hooks/useQuery';
import { claimsQuery, coverQuery } from '../../stores/medical';

function Cover({ query }) {
  const { t } = useTranslation();
  if (query.error?.code === 'no_cover') {
    return (
      <Card>
        <Hint icon="shield-plus-outline" message={query.error.message} />
      </Card>
    );
  }
  return (
    <Loaded query={query}>
      {(cover) => (
        <>
          <CoverCard cover={cover} />
          <Section title={t('medical.limits')}>
            <Card style={styles.spaced}>
              {cover.members.map((member) => (
                <MemberLimit key={member.name} name={member.name} member={member} />
              ))}
            </Card>
          </Section>
        </>
      )}
    </Loaded>
  );
}

export function MedicalScreen() {
  const { t } = useTranslation();
  const cover = useQuery(coverQuery);
  const claims = useQuery(claimsQuery);
  const [openId, setOpenId] = useState(null);
  const opened = claims.data?.items.find(({ id }) => id === openId);

  const header = (
    <View style={styles.spaced}>
      <Cover query={cover} />
      <Section title={t('medical.claims')} />
    </View>
  );
  const newClaim = (
    <Button
      icon="plus"
      label={t('medical.newClaim')}
      onPress={() => router.push('/medical/claim')}
    />
  );
  return (
    <Screen footer={cover.data && newClaim}>
      <QueryList
        cards
        query={claims}
        header={header}
        hint={{ message: t(cover.data ? 'medical.noClaims' : 'medical.noClaimsOrCover') }}
        renderItem={(claim) => <ClaimCard claim={claim} onPress={() => setOpenId(claim.id)} />}
      />
      {opened ? (
        <Sheet title={t('medical.claim')} onClose={() => setOpenId(null)}>
          <ClaimDetails claim={opened} />
        </Sheet>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({ spaced: { gap: 16 } });
