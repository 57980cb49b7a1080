import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { listTrainingVideos, saveVideoProgress } from '../api/training';
import { homeQueryOptions } from './useHome';

const VIDEOS_QUERY_KEY = ['trainingVideos'];

export function useTrainingVideos() {
  return useQuery({ queryKey: VIDEOS_QUERY_KEY, queryFn: listTrainingVideos });
}

export function useSaveVideoProgress() {
  const queryClient = useQueryClient();

  function handleSuccess({ videoId, watchedSec, completed }) {
    const videos = queryClient.getQueryData(VIDEOS_QUERY_KEY);
    const cachedVideo = videos?.find((video) => video.id === videoId);
    // Replies can arrive out of order, or after sign-out.
    if (!cachedVideo || watchedSec < cachedVideo.watchedSec) return;

    queryClient.setQueryData(
      VIDEOS_QUERY_KEY,
      videos.map((video) => (video === cachedVideo ? { ...video, watchedSec, completed } : video)),
    );
    if (completed && !cachedVideo.completed) queryClient.invalidateQueries(homeQueryOptions);
  }

  return useMutation({
    mutationFn: saveVideoProgress,
    onSuccess: handleSuccess,
    meta: { skipsInvalidation: true },
  });
}
