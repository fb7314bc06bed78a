<preset version="1" id="76fa47b2-ca30-4a62-876c-bfb1ecf6c321" program="123">
  <name>Rolling Thunder</name>
  <category>Effects</category>
  <patch voiceMode="poly" glideMs="0" velocitySens="0.65" masterLevel="0.74">
    <osc enabled="true" partialCount="16" resolution="modern" level="0.28" coarse="-24" fine="0">
      <partials>1 0.4</partials>
      <env attackMs="6" decayMs="6500" sustain="0" releaseMs="5200"/>
    </osc>
    <osc enabled="true" partialCount="16" resolution="lofi" level="0.26" coarse="-17" fine="0">
      <partials>0 0 0.6 0 0.867 0 1 0 0 0 0.8 0 0.667 0 0 0.533</partials>
      <env attackMs="1" decayMs="420" sustain="0" releaseMs="420"/>
    </osc>
    <noise mode="lofi" level="0.48"/>
    <lfo shape="sampleHold" sync="false" rateHz="7" division="1/4" retrigger="false"/>
    <lfo shape="sampleHold" sync="false" rateHz="20" division="1/4" retrigger="false"/>
    <delay enabled="true" sync="false" timeMs="203" division="1/8" feedback="0.3" crossFeedback="0.42" lpHz="420" hpHz="25" mix="0.75"/>
    <delay enabled="true" sync="false" timeMs="347" division="1/8" feedback="0.3" crossFeedback="0.42" lpHz="300" hpHz="25" mix="0.75"/>
    <route id="7a497b99-7386-458d-887c-fc07d3161291" source="lfo1" destination="noiseLevel" amount="0.24"/>
    <route id="1b19ed3d-279b-4967-a8f5-afe3b80c4bc9" source="lfo2" destination="osc1Pitch" amount="0.35"/>
    <route id="0cc4dd21-96be-486f-be58-d4bcba90d283" source="lfo2" destination="osc2Pitch" amount="1"/>
    <route id="19bcdb4e-6658-4da0-80b5-1ad0e6396a3d" source="env2" destination="delay1Mix" amount="-0.45"/>
    <route id="30a53e33-15b8-44c4-aa58-03fef3169436" source="env2" destination="delay2Mix" amount="-0.45"/>
    <route id="7885eada-99f5-49d0-b1fb-73cda83a3c5e" source="modWheel" destination="delay1Mix" amount="-0.35"/>
    <route id="d088ab72-58f7-4571-a125-4d94738f10ec" source="modWheel" destination="delay2Mix" amount="-0.35"/>
    <route id="8d35e7b4-125b-4612-a656-1ba47976bb3d" source="modWheel" destination="osc2Level" amount="0.74"/>
  </patch>
</preset>
