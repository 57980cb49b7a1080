import HeroCard from '../../components/common/HeroCard';
import QueryView from '../../components/common/QueryView';
import RowGroup from '../../components/common/RowGroup';
import ScreenLayout from '../../components/common/ScreenLayout';
import SectionHeader from '../../components/common/SectionHeader';
import Skeleton from '../../components/common/Skeleton';
import NextVideoCard from '../../components/training/NextVideoCard';
import VideoRow from '../../components/training/VideoRow';
import { ROUTES } from '../../constants/routes';
import { useTrainingVideos } from '../../hooks/useTrainingVideos';
import { describeTrainingProgress, findNextVideo } from '../../utils/training';

const EMPTY_MESSAGE = {
  icon: 'play-circle-outline',
  variant: 'highlight',
  title: 'No videos yet',
  message: "There's nothing to watch for now. Videos appear here when your program adds them.",
};

function TrainingContent({ videos, onOpenVideo }) {
  const nextVideo = findNextVideo(videos);

  return (
    <>
      {nextVideo ? (
        <NextVideoCard video={nextVideo} onPress={() => onOpenVideo(nextVideo)} />
      ) : (
        <HeroCard
          label="Training complete"
          title="All videos watched"
          description="Come back for a reminder any time."
        />
      )}
      <SectionHeader title="All videos" detail={describeTrainingProgress(videos)} />
      <RowGroup>
        {videos.map((video) => (
          <VideoRow key={video.id} video={video} onPress={() => onOpenVideo(video)} />
        ))}
      </RowGroup>
    </>
  );
}

export default function TrainingScreen({ navigation }) {
  const videosQuery = useTrainingVideos();
  const openVideo = (video) => navigation.navigate(ROUTES.TRAINING_VIDEO, { videoId: video.id });

  return (
    <ScreenLayout title="Training" isRefreshable>
      <QueryView
        query={videosQuery}
        subject="the videos"
        skeleton={<Skeleton blockHeights={[294]} rowCount={4} />}
        empty={{ ...EMPTY_MESSAGE, actionLabel: 'Go back', onAction: () => navigation.goBack() }}
      >
        {(videos) => <TrainingContent videos={videos} onOpenVideo={openVideo} />}
      </QueryView>
    </ScreenLayout>
  );
}
