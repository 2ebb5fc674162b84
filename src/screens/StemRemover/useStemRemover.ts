import { useEffect, useState } from "react";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useServices } from "@/hooks/useServices";
import { getAudioDurationSec } from "@/lib/audio/time";
import type { PcmAudio } from "@/lib/audio/types";
import type { Job } from "@/lib/jobs/job";
import { getDefaultPreviewStartSec, getPreviewAudio } from "@/lib/stems/preview";
import type { Stem } from "@/lib/stems/types";
import { decodeSong } from "@/services/stems/decodeSong";
import { separateAudio } from "@/services/stems/separateAudio";
import { deleteStemFiles, type StemFiles } from "@/services/stems/stemFiles";
import type { Services } from "@/services/types";
import { useAppDispatch } from "@/store/hooks";
import { saveStemJob } from "@/store/stems/thunks";
import type { StemTask } from "./useStemTask";

interface Song {
  name: string;
  durationSec: number;
  audio: PcmAudio;
}

interface StemRemover {
  song: Song | null;
  muted: Stem[];
  previewStartSec: number;
  /** Null until a preview is made, and again once a setting changes. */
  preview: StemFiles | null;
  chooseSong: () => Promise<void>;
  changeMuted: (muted: Stem[]) => void;
  changePreviewStart: (startSec: number) => void;
  createPreview: () => Promise<void>;
  processSong: () => Promise<void>;
}

async function pickSong({ files, audioFiles }: Services, job: Job): Promise<Song | null> {
  const file = await files.pickFile();
  if (!file) return null;
  try {
    const audio = await decodeSong(audioFiles, file);
    await job.reportProgress(1);
    return { name: file.name, durationSec: getAudioDurationSec(audio), audio };
  } finally {
    files.releasePickedFile(file);
  }
}

export function useStemRemover(runTask: StemTask["runTask"]): StemRemover {
  const services = useServices();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [song, setSong] = useState<Song | null>(null);
  const [muted, setMuted] = useState<Stem[]>(["guitar"]);
  const [previewStartSec, setPreviewStartSec] = useState(0);
  const [preview, setPreview] = useState<StemFiles | null>(null);

  useEffect(() => {
    if (!preview) return;
    // If this fails, the next launch deletes the files as orphans.
    return () => void deleteStemFiles(services.files, preview).catch(() => {});
  }, [preview, services]);

  return {
    song,
    muted,
    previewStartSec,
    preview,

    async chooseSong() {
      setPreview(null);
      const pickedSong = await runTask("decode", (job) => pickSong(services, job));
      if (!pickedSong) return;
      setSong(pickedSong);
      setPreviewStartSec(getDefaultPreviewStartSec(pickedSong.durationSec));
    },

    changeMuted(nextMuted) {
      setMuted(nextMuted);
      setPreview(null);
    },

    changePreviewStart(startSec) {
      setPreviewStartSec(startSec);
      setPreview(null);
    },

    async createPreview() {
      if (!song) return;
      const audio = getPreviewAudio(song.audio, previewStartSec);
      setPreview(await runTask("preview", (job) => separateAudio(services, audio, muted, job)));
    },

    async processSong() {
      if (!song) return;
      setPreview(null);
      const stemFiles = await runTask("process", (job) =>
        separateAudio(services, song.audio, muted, job),
      );
      if (!stemFiles) return;
      void dispatch(saveStemJob(stemFiles, song.name, muted));
      navigation.replace("StemPlayer", { jobId: stemFiles.id });
    },
  };
}
