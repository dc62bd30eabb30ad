import { STOPPED_CLOCK, type PlaybackClock } from '../../src/modules/playback/audioEngine';
import type { Schedule } from '../../src/modules/playback/schedule';
import type { ClockReport } from './workletMessages';

/** The page's view of the transport, extrapolated from the worklet's latest report. */
export class WorkletClock {
  private schedule: Schedule | null = null;
  private playbackId = 0;
  private report: ClockReport | null = null;
  private elapsedBeats = 0;

  /** Returns the id that this playback's reports will carry. */
  startPlayback(schedule: Schedule): number {
    this.schedule = schedule;
    this.report = null;
    this.elapsedBeats = 0;
    return ++this.playbackId;
  }

  replaceSchedule(schedule: Schedule): void {
    this.schedule &&= schedule;
  }

  stopPlayback(): void {
    this.schedule = null;
  }

  /** Returns false, and ignores the report, if its playback has since been stopped or replaced. */
  acceptReport(report: ClockReport): boolean {
    if (!this.schedule || report.playbackId !== this.playbackId) {
      return false;
    }
    this.report = report;
    if (report.hasFinished) {
      this.stopPlayback();
    }
    return true;
  }

  getClock(contextSeconds: number): PlaybackClock {
    const { schedule, report } = this;
    if (!schedule) {
      return STOPPED_CLOCK;
    }
    if (!report) {
      return { isPlaying: true, positionBeats: schedule.startBeat, elapsedBeats: 0 };
    }
    const secondsSinceReport = Math.max(0, contextSeconds - report.contextSeconds);
    this.elapsedBeats = Math.max(
      this.elapsedBeats,
      report.clock.elapsedBeats + (secondsSinceReport * schedule.tempo) / 60,
    );
    const { loopStartBeat, loopEndBeat } = schedule;
    const position = report.clock.positionBeats + this.elapsedBeats - report.clock.elapsedBeats;
    const positionBeats =
      position < loopEndBeat
        ? position
        : loopStartBeat + ((position - loopStartBeat) % (loopEndBeat - loopStartBeat));
    return { isPlaying: true, positionBeats, elapsedBeats: this.elapsedBeats };
  }
}
