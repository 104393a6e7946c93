import codecs from 'dcmjs-codecs';
import { writeInstance, type InstanceContent } from '../../dev/stand-ins/archive/series';

export async function compressInstance(content: InstanceContent, syntaxName: string) {
  if (!codecs.NativeCodecs.isInitialized()) await codecs.NativeCodecs.initializeAsync();
  const transcoder = new codecs.Transcoder(writeInstance(content).buffer);
  transcoder.transcode(codecs.constants.TransferSyntax[syntaxName]);
  return new Uint8Array(transcoder.getDicomPart10());
}
