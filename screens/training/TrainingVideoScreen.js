import Button from '../../components/common/Button';
import MessageCard from '../../components/common/MessageCard';
import QueryView from '../../components/common/QueryView';
import ScreenLayout from '../../components/common/ScreenLayout';
import Skeleton from '../../components/common/Skeleton';
import VideoLesson from '../../components/training/VideoLesson';
import { ROUTES } from '../../constants/routes';
import { useTrainingVideos } from '../../hooks/useTrainingVideos';
import { findNextVideo } from '../../utils/training';

function NextStepButton({ videos, navigation }) {
  const nextVideo = findNextVideo(videos);
  if (!nextVideo) return <Button label="Done" onPress={() => navigation.goBack()} />;

  return (
    <Button
      label={`Next: ${nextVideo.title}`}
      onPress={() => navigation.replace(ROUTES.TRAINING_VIDEO, { videoId: nextVideo.id })}
    />
  );
}

export default function TrainingVideoScreen({ navigation, route }) {
  const videosQuery = useTrainingVideos();
  const videos = videosQuery.data ?? [];
  const video = videos.find(({ id }) => id === route.params.videoId);

  return (
    <ScreenLayout
      title={video ? `Video ${videos.indexOf(video) + 1} of ${videos.length}` : 'Training'}
      footer={video?.completed && <NextStepButton videos={videos} navigation={navigation} />}
    >
      <QueryView
        query={videosQuery}
        subject="this video"
        skeleton={<Skeleton blockHeights={[200, 80]} rowCount={0} />}
      >
        {() =>
          video ? (
            <VideoLesson key={video.id} video={video} />
          ) : (
            <MessageCard
              icon="videocam-off-outline"
              variant="neutral"
              title="This video was removed"
              message="You no longer need to watch it."
              actionLabel="See all videos"
              onAction={() => navigation.popTo(ROUTES.TRAINING)}
            />
          )
        }
      </QueryView>
    </ScreenLayout>
  );
}
