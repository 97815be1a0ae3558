// On the web, Metro exports an image as its address and size, and any other asset as its address.

declare module '*.jpg' {
  const image: { uri: string };
  export default image;
}

declare module '*.mp4' {
  const uri: string;
  export default uri;
}
