import { useTranslation } from 'react-i18next';

import { useServerNow } from '@/features/feed/hooks/use-server-now';
import { getLastConfirmationMs, isStale } from '@/features/feed/lib/freshness';
import { useFormat } from '@/hooks/use-format';

import { StatusPill } from './status-pill';
import type { MapState } from '../hooks/use-map-state';

const AGE_REFRESH_INTERVAL_MS = 1_000;

export function FeedStatus({ state }: { state: MapState }) {
  const { feed, isOnline, isFeedFailing } = state;
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const serverNowMs = useServerNow(feed, AGE_REFRESH_INTERVAL_MS);

  const offlineProps = {
    icon: 'cloud-offline',
    color: 'warning',
    title: t('common.offline'),
  } as const;
  if (!feed) return isOnline ? null : <StatusPill {...offlineProps} />;

  const confirmedAtMs = getLastConfirmationMs(feed);
  const isFeedStale = isStale(confirmedAtMs, serverNowMs);
  const age = formatAge(serverNowMs - confirmedAtMs);
  const updated = t('map.updated', { age });
  const detail = isFeedStale ? `${t('common.staleData')} · ${updated}` : updated;

  if (!isOnline) return <StatusPill {...offlineProps} detail={detail} />;
  if (isFeedFailing) {
    return <StatusPill icon="sync" color="danger" title={t('map.feedError')} detail={detail} />;
  }
  if (isFeedStale) {
    return (
      <StatusPill icon="time" color="warning" title={t('common.staleData')} detail={updated} />
    );
  }
  return <StatusPill icon="radio-outline" color="success" title={t('map.live', { age })} />;
}
