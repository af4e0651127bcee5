import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileX from 'lucide-react-native/icons/file-x';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PLAYLIST_TRACKS_MAX } from '../../../protocol/playlists.js';
import { UnsharedFolders } from '../../components/members/UnsharedFolders.jsx';
import { useHousehold } from '../../components/members/useHousehold.js';
import { Notice } from '../../components/ui/Notice.jsx';
import { Page, PageFrame } from '../../components/ui/Page.jsx';
import { PageList } from '../../components/ui/PageList.jsx';
import { QueryResult } from '../../components/ui/QueryResult.jsx';
import { Row } from '../../components/ui/Row.jsx';
import { GroupHeading, Heading } from '../../components/ui/Text.jsx';
import { useListener } from '../../hooks/useServices.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { fetchProblems } from '../../library/libraryApi.js';
import { SECTION_GAP } from '../../theme/metrics.js';
import { MusicFolders } from './MusicFolders.jsx';
import { ServerSummary } from './ServerSummary.jsx';

function Report({ folders }) {
  const { t } = useTranslation('library');
  const { api } = useListener();
  const navigation = useNavigation();
  const problems = useInfiniteQuery({
    queryKey: ['library', 'problems'],
    queryFn: ({ pageParam: cursor, signal }) =>
      fetchProblems(api, { cursor }, signal),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    meta: { changesWith: ['scan'] },
  });
  const pages = problems.data?.pages ?? [];
  const total = pages[0]?.total;
  const folderName = id =>
    folders.length > 1 && folders.find(folder => folder.id === id)?.name;
  return (
    <PageFrame narrow>
      <PageList
        narrow
        data={pages.flatMap(page => page.items)}
        renderItem={({ item: { folderId, path, code, detail } }) => (
          <Row
            icon={FileX}
            title={path}
            caption={joinFacts(
              folderName(folderId),
              t(`scanProblems:${code}`, { detail, max: PLAYLIST_TRACKS_MAX }),
            )}
          />
        )}
        onEndReached={() => problems.hasNextPage && problems.fetchNextPage()}
        ListHeaderComponent={
          <View style={styles.sections}>
            <Heading style={styles.title}>{t('server.title')}</Heading>
            <ServerSummary />
            <MusicFolders folders={folders} />
            <UnsharedFolders
              folders={folders}
              onPress={() => navigation.navigate('Members')}
            />
            <GroupHeading>
              {total > 0
                ? t('server.problemCount', { count: total })
                : t('server.problems')}
            </GroupHeading>
          </View>
        }
        ListEmptyComponent={
          <QueryResult query={problems}>
            {() => <Row icon={CircleCheck} title={t('server.noProblems')} />}
          </QueryResult>
        }
      />
    </PageFrame>
  );
}

export default function ServerMusicScreen() {
  const { t } = useTranslation('library');
  const folders = useHousehold('folders');
  const isRefused = folders.error?.status === 403;
  return folders.data && !isRefused ? (
    <Report folders={folders.data} />
  ) : (
    <Page narrow title={t('server.title')}>
      {isRefused ? (
        <Notice
          icon={Lock}
          title={t('errors:owner_only')}
          caption={t('server.ownerOnlyHint')}
        />
      ) : (
        <QueryResult query={folders} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SECTION_GAP, paddingBottom: 6 },
  title: { marginBottom: 18 - SECTION_GAP },
});
