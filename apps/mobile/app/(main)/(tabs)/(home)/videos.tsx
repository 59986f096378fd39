export { VideosScreen as default } from '../../../../src/features/videos/videos-screen';
