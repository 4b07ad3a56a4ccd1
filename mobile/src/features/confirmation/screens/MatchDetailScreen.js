import { useSelector } from 'react-redux';

import { may } from '../../../../../rules/actions';
import { rivalOf } from '../../../../../rules/matches';
import ActionBar from '../../../components/ActionBar';
import Card from '../../../components/Card';
import DetailRow from '../../../components/DetailRow';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import { useShareText } from '../../../data/requests/useShareText';
import { selectQuestions } from '../../../data/timeline/questions';
import { selectTwinQuestions } from '../../../data/timeline/twins';
import { useLargeText } from '../../../theme/useLargeText';
import { formatWeekday } from '../../../utils/days';
import { sidesOf, venueLabel } from '../../../utils/matchText';
import BlockPlayer from '../../blocks/components/BlockPlayer';
import ReportPlayer from '../../feedback/components/ReportPlayer';
import GuestNotices from '../../guests/components/GuestNotices';
import JoinedGuestNotice from '../../guests/components/JoinedGuestNotice';
import { shareMessage } from '../../guests/shareMessage';
import { useAlertsRead } from '../../inbox/useAlertsRead';
import { withMatch } from '../../matches/components/withMatch';
import MatchHistory from '../components/MatchHistory';
import MatchNotices from '../components/MatchNotices';
import NextWaiting from '../components/NextWaiting';
import OpponentActions from '../components/OpponentActions';
import RecorderActions from '../components/RecorderActions';
import ResultCard from '../components/ResultCard';
import TwinActions from '../components/TwinActions';
import TwinQuestion from '../components/TwinQuestion';
import { useSeenVersion } from '../useSeenVersion';

const LONGEST_TITLE = 44;

const MatchDetailScreen = ({ match, me }) => {
  const largeText = useLargeText();
  const othersWaiting = useSelector(selectQuestions).length > 0;
  const share = useShareText();
  const pair = useSelector(selectTwinQuestions).get(match.id);
  const changeNotice = useSeenVersion(match, me);
  const twinNotice = useSeenVersion(
    pair?.own.id === match.id ? pair.theirs : pair?.own,
    me,
    'The other copy',
  );
  const unseenChange = (may('approve', match, me) && changeNotice) || twinNotice;
  useAlertsRead(match);

  const OwnActions = match.recorder_id === me ? RecorderActions : OpponentActions;
  const actions = () => {
    if (unseenChange || pair) return null;
    if (match.status !== 'approved') return <OwnActions match={match} me={me} />;
    return (
      othersWaiting && (
        <ActionBar>
          <NextWaiting match={match} me={me} />
        </ActionBar>
      )
    );
  };

  const rival = rivalOf(match, me);
  const [recorder, opponent] = sidesOf(match, match, me);
  const names = `${recorder.name} vs ${opponent.name}`;
  return (
    <Screen
      solid
      title={largeText || names.length > LONGEST_TITLE ? 'Match' : names}
      action={
        <IconButton
          icon="share-variant"
          label="Share"
          tone="onAccent"
          onPress={() => share(shareMessage(match, me))}
        />
      }
      notice={unseenChange}
      actionBar={actions()}
    >
      {pair ? <TwinQuestion pair={pair} me={me} /> : <ResultCard match={match} me={me} />}
      {pair && !unseenChange && <TwinActions pair={pair} me={me} />}
      <MatchNotices match={match} me={me} />
      <GuestNotices match={match} me={me} />
      {match.opponent_id === me && <JoinedGuestNotice playerId={rival.id} />}
      <Card title="Details">
        <DetailRow label="Date" value={formatWeekday(match.played_on)} />
        <DetailRow label="Venue" value={venueLabel(match.venue)} />
        <DetailRow label="Recorded by" value={recorder.name} />
      </Card>
      {!match.unsent && <MatchHistory match={match} me={me} />}
      {pair && !unseenChange && <OwnActions secondary match={match} me={me} />}
      {rival.id && !rival.deleted && !match.unsent && (
        <>
          <BlockPlayer player={rival} />
          <ReportPlayer player={rival} />
        </>
      )}
    </Screen>
  );
};

export default withMatch(MatchDetailScreen, { followsTwin: true });
