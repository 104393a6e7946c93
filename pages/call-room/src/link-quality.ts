/** The packet counts are cumulative. */
export interface LinkSample {
  receivedPacketCount: number;
  lostPacketCount: number;
  roundTripSeconds: number;
}

const WEAK_LOSS_RATIO = 0.05;
const WEAK_ROUND_TRIP_SECONDS = 0.6;

export async function readLinkSample(connection: RTCPeerConnection): Promise<LinkSample> {
  const sample = { receivedPacketCount: 0, lostPacketCount: 0, roundTripSeconds: 0 };
  const report = await connection.getStats();
  report.forEach((stats: RTCReceivedRtpStreamStats & { roundTripTime?: number }) => {
    if (stats.type === 'inbound-rtp') {
      sample.receivedPacketCount += stats.packetsReceived ?? 0;
      sample.lostPacketCount += stats.packetsLost ?? 0;
    } else if (stats.type === 'remote-inbound-rtp' && stats.kind === 'audio') {
      sample.roundTripSeconds = stats.roundTripTime ?? 0;
    }
  });
  return sample;
}

export function isWeakLink(previous: LinkSample, current: LinkSample): boolean {
  const lostCount = current.lostPacketCount - previous.lostPacketCount;
  const expectedCount = lostCount + current.receivedPacketCount - previous.receivedPacketCount;
  return (
    lostCount > WEAK_LOSS_RATIO * expectedCount ||
    current.roundTripSeconds > WEAK_ROUND_TRIP_SECONDS
  );
}
