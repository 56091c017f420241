// Android's document scanner is part of ML Kit, which reports usage, so each page is a photo.
export { takePhoto as scanPages } from "./pickImages";
