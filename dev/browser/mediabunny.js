// The development server cannot serve an import() of a package outside dev/, only of a file in it.
export { BufferTarget, CanvasSource, Mp4OutputFormat, Output, Quality } from 'mediabunny';
