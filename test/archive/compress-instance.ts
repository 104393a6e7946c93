import dcmjs from 'dcmjs';
import codecs from 'dcmjs-codecs';
import { writeInstance, type InstanceContent } from '../../dev/stand-ins/archive/series';

export async function compressInstance(content: InstanceContent, syntaxName: string) {
  if (!codecs.NativeCodecs.isInitialized()) await codecs.NativeCodecs.initializeAsync();
  const transcoder = new codecs.Transcoder(writeInstance(content).buffer);
  transcoder.transcode(codecs.constants.TransferSyntax[syntaxName]);
  return new Uint8Array(transcoder.getDicomPart10());
}

export function encapsulateCodestream(
  content: InstanceContent,
  syntaxName: string,
  codestream: Buffer,
) {
  const file = dcmjs.data.DicomMessage.readFile(writeInstance(content).buffer);
  file.meta['00020010'].Value = [codecs.constants.TransferSyntax[syntaxName]];
  file.dict['7FE00010'] = { vr: 'OB', Value: [new Uint8Array(codestream).buffer] };
  return new Uint8Array(file.write());
}
