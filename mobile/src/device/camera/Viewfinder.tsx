export { CameraView as Viewfinder } from 'expo-camera';
