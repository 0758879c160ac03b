import type { FrameSource } from './frameSource';

export async function openWebcam(signal: AbortSignal): Promise<FrameSource> {
  const stream = await navigator.mediaDevices.getUserMedia({ video: { width: 640 } });
  const stopStream = () => stream.getTracks().forEach((track) => track.stop());
  if (signal.aborted) stopStream();
  signal.addEventListener('abort', stopStream);
  return playVideo({ srcObject: stream }, signal);
}

export function openVideoFile(file: File, signal: AbortSignal): Promise<FrameSource> {
  const src = URL.createObjectURL(file);
  signal.addEventListener('abort', () => URL.revokeObjectURL(src));
  return playVideo({ src }, signal);
}

async function playVideo(
  source: { src: string } | { srcObject: MediaStream },
  signal: AbortSignal,
): Promise<FrameSource> {
  const video = Object.assign(
    document.createElement('video'),
    { muted: true, playsInline: true },
    source,
  );
  signal.addEventListener('abort', () => video.pause());
  await video.play();
  return {
    async drawNextFrame(context) {
      await new Promise((resolve) => video.requestVideoFrameCallback(resolve));
      const scale = 640 / Math.max(video.videoWidth, video.videoHeight);
      const width = Math.round(video.videoWidth * scale);
      const height = Math.round(video.videoHeight * scale);
      Object.assign(context.canvas, { width, height });
      context.drawImage(video, 0, 0, width, height);
    },
  };
}
