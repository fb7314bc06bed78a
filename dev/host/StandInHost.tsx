import { useEffect, useState } from 'react';

import { Checkbox } from '@/dev/simulator/Checkbox';

import { closeProject, openProject, saveProject, type HostProject } from './hostProject';
import { HostTrack } from './HostTrack';

const INITIAL_TEMPO_BPM = 100;

/** Does to two plug-in instances what an Audio Unit host does. */
export function StandInHost() {
  const [project, setProject] = useState<HostProject | null>(null);
  const [tempoBpm, setTempoBpm] = useState<number | null>(INITIAL_TEMPO_BPM);
  const [isPlaying, setIsPlaying] = useState(false);
  const [statusText, setStatusText] = useState('');

  useEffect(() => {
    void openProject().then(setProject);
  }, []);

  useEffect(() => {
    project?.engines.forEach(({ host }) => host.setTransport({ tempoBpm, isPlaying }));
  }, [project, tempoBpm, isPlaying]);

  if (!project) return null;

  const handleSave = async () => {
    await saveProject(project);
    setStatusText('Project saved');
  };

  const handleReopen = async () => {
    setProject(await openProject());
    closeProject(project);
    setStatusText('Project reopened');
  };

  return (
    <main className="tools host">
      <header className="tools-row">
        <h1>Stand-in host</h1>
        <label>
          Tempo
          <input
            type="number"
            placeholder="None"
            min={1}
            defaultValue={INITIAL_TEMPO_BPM}
            onChange={({ target }) =>
              setTempoBpm(target.valueAsNumber > 0 ? target.valueAsNumber : null)
            }
          />
        </label>
        <Checkbox label="Transport playing" onChange={setIsPlaying} />
        <button onClick={handleSave}>Save project</button>
        <button onClick={handleReopen}>Reopen project</button>
        <a href="/">Standalone app</a>
        <output>{statusText}</output>
      </header>
      {project.engines.map((engine, index) => (
        <HostTrack
          key={`${project.id}/${index}`}
          name={`Track ${index + 1}`}
          engine={engine}
          isViewInitiallyOpen={index === 0}
        />
      ))}
    </main>
  );
}
